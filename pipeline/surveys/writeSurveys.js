export function writeSurveys(database) {
  database.exec(
    'CREATE TABLE PlaceSurvey (placeId TEXT PRIMARY KEY, surveyIds TEXT NOT NULL) WITHOUT ROWID',
  );
}
