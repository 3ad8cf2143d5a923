const createAppConfig = require('../app.config');

module.exports = (context) => ({
  ...createAppConfig(context),
  name: 'Rimrock (sample data)',
  platforms: ['ios', 'android', 'web'],
});
