export function writeSurveys() {}
