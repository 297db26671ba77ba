const { applicationId } = require('./app.json');

// The CLI finds the id only as a literal in build.gradle, where it is read from app.json.
module.exports = { project: { android: { packageName: applicationId } } };
