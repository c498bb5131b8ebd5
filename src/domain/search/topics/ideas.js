/** Topics to offer before anything is typed. Those that a register lacks are left out. */
export const TOPIC_IDEAS = [
  {
    title: 'Things to see',
    texts: [
      'Lighthouses',
      'Covered bridges',
      'Train depots',
      'Battlefields',
      'Theaters',
      'Ships',
      'Forts',
      'Carnegie libraries',
    ],
  },
  {
    title: 'Stories',
    texts: [
      'Black history',
      'Civil War',
      'Native American history',
      'Women’s history',
      'Route 66',
      'Writers',
    ],
  },
  {
    title: 'Architects and styles',
    texts: [
      'Frank Lloyd Wright',
      'Louis Sullivan',
      'Olmsted',
      'Art Deco',
      'Greek Revival',
      'Queen Anne',
    ],
  },
];

export const EXAMPLE_SEARCHES = [
  'Old Ironsides',
  '350 Fifth Ave',
  'Churches in Boston',
  'Bridges near me',
];
