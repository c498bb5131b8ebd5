/** What to look for from the pavement. A note is about the style, never about one building. */
export const STYLE_NOTES = {
  'Greek Revival':
    'Look for a temple front: a low gable turned to the street, with columns or flat pilasters at the corners. A wide, plain band runs under the eaves. The door often has narrow windows at its sides and a straight row of panes above, never a fan.',
  Italianate:
    'Look up: the roof is low or flat, and its deep eaves rest on carved brackets, often in pairs. The windows are tall and narrow, many with rounded tops and heavy hoods. A grand example adds a square tower or a glazed lookout on the roof.',
  'Colonial Revival':
    'Look for a balanced front whose doorway gets most of the attention, with a pediment, a fanlight or a small columned porch. Paired windows, a side sun porch and details larger than life show that it is a later tribute and not the real thing.',
  Federal:
    'Look for a flat, symmetrical front with very little carving, and all of it slender. The surest sign is a half-round or oval fanlight over the door. Windows have thin glazing bars, and often grow shorter on the top floor.',
  'Gothic Revival':
    'Look for the pointed arch in windows and doors. Everything else leads the eye upward too: steep gables, buttresses, pinnacles and spires. On a house, look for a central gable edged with carved boards.',
  'Queen Anne':
    'Look for a building that avoids a flat wall: bays, overhangs, a corner turret and a porch that wraps round the side. The surface changes as it rises, from stone or boards to patterned shingles. Porch posts are often turned like chair legs.',
  Neoclassical:
    'Look for a porch of full-height columns, usually Ionic or Corinthian, under a pediment or a flat cornice. The front is strictly symmetrical, and the walls behind the columns are smooth and pale. Public buildings stand on a flight of steps, and may carry a dome.',
  Georgian:
    'Count the windows: there are usually five across, lined up above one another round a central door. The door is paneled and crowned with a pediment or a row of small panes. Look also for thick glazing bars, a toothed cornice and matching chimneys.',
  Victorian:
    'This names a period of many styles, which often meet on one building. Look for steep, complicated roofs, tall windows and bays, and several materials or colors at once. Factory-made ornament gathers on porches, gables and cornices.',
  'Art Deco':
    'Look for vertical lines: piers that run unbroken past the windows to a stepped top. The ornament is flat and sharp, with zigzags, sunbursts and stylized plants. It is richest round the entrance and along the skyline.',
  'Romanesque Revival':
    'Look for the round arch, repeated over doors and windows in thick walls of brick or stone. A row of tiny arches often runs beneath the eaves. If there are two towers, they may differ in height.',
  'Second Empire':
    'The roof tells you: a mansard, so steep that it forms the wall of the top floor, with dormers set into it. Look for patterned slates and an iron crest along the top. Brackets hold up the eaves, and the center of the front may step forward as a tower.',
  'Tudor Revival':
    'Look for steep gables facing the street, and dark timbers laid over pale stucco or brick. The windows are narrow casements in groups, often with leaded panes. A massive chimney may stand right beside the arched front door.',
  'Beaux-Arts':
    'Look for classical architecture at its most lavish, in pale stone and perfectly symmetrical. Columns come in pairs above a ground floor with deeply cut joints. Garlands, shields and statues crowd the windows and the roofline.',
  'Renaissance Revival':
    'Read the front in layers, as on an Italian palace: rough stone at the bottom, and smoother walls above. Each floor has its own kind of window, and a band of stone divides it from the next. A deep cornice finishes the top.',
  Craftsman:
    'Look for construction left on show: rafter ends under wide eaves, and beams or braces in the gables. The porch rests on square, tapering posts, often on bases of stone or brick. The upper half of a window may have several panes, and the lower half only one.',
  'Prairie School':
    'Follow the horizontal lines: a low hipped roof with very deep eaves, long bands of windows, and walls that reach out into the garden. The chimney is broad and low. The front door can be hard to find, and the glass may carry geometric patterns.',
  'Spanish Colonial Revival':
    'Look for pale stucco under a low roof of red tiles, with almost no overhang. Ornament is saved for a few spots, such as a carved doorway, painted tiles or an iron grille. The parts are often grouped informally round a courtyard.',
  Bungalow:
    'Look for a low house of one story, or one and a half, beneath a broad, gentle roof. A deep porch crosses the front, often under that same roof. Any upstairs room is lit by a single wide dormer.',
  'Mission Revival':
    'Look for a curved parapet that rises above the roof, like the front of a Spanish mission church. The walls are plain stucco, with round arches on heavy square piers. There may be a small bell tower, or a window shaped like a four-leaf clover.',
  'Richardsonian Romanesque':
    'Look for weight: walls of rough-faced stone, often in two colors, with windows set deep into them. The entrance is a wide round arch that springs from near the ground or from squat columns. A stout tower often has a conical cap.',
  'Streamline Moderne':
    'Look for a building shaped as if it could move: rounded corners, smooth walls and a flat roof. Grooves or metal strips run along it like lines of speed. Glass blocks, portholes and pipe railings come from ocean liners.',
  Shingle:
    'Look for wooden shingles that wrap walls and roof in one skin, with no boards at the corners. Bays, towers and porches swell out of the main shape instead of being added to it. There is little ornament, and the base is often rough stone.',
  Colonial:
    'Look for a simple shape in local materials, with a steep roof, a very large chimney and small panes of glass. Additions often show, such as a lean-to that carries the roof low at the back. The details depend on whether its builders were English, Dutch, French or Spanish.',
  Vernacular:
    'This is building by local habit, without an architect, so look at shape and materials more than at ornament. Doors and chimneys hint at how the rooms are arranged. Seams in the walls show where it grew, and its neighbors may share its pattern.',
  'Carpenter Gothic':
    'Look for Gothic stonework translated into wood: pointed windows, steep gables and lacy trim cut with a scroll saw. The siding often runs up and down, with a narrow strip over each joint.',
  'Truss bridge':
    'Look from the side at the pattern of triangles, which gives each kind of truss its name. Thick members are being squeezed, and thin rods are being pulled. Pins at the joints usually mean an older bridge than rivets do, and a plate over the entrance may name the maker.',
  'Mediterranean Revival':
    'Look for a villa from a warm coast: stucco walls, a low tiled roof and rows of round arches. Balconies, loggias and tall glazed doors open it to the air. The details are borrowed freely from Italy and Spain.',
  Modern:
    'Look for what is missing: no columns, cornices or other borrowed ornament. The interest lies in simple shapes, large sheets of glass, and concrete, steel or wood left as they are. See how the roof is held up, since the structure is often the design.',
  Stick:
    'Look for flat boards laid over the siding, upright, level and slanting, as if the frame were drawn on the outside. The gables are steep, with an open truss at the peak. Porch posts have diagonal braces.',
  'Chicago School':
    'Look for a grid that shows the steel frame behind it, with more glass than wall. The typical window has a wide fixed pane between two narrow ones that open. The front is divided like a column, into a base of shops, a shaft of offices and a cornice.',
  International:
    'Look for a plain box with a flat roof and a thin, smooth skin of white stucco or glass. Windows run in ribbons and may turn the corner. Upper floors often stand on slim posts, or jut out with nothing beneath them.',
};
