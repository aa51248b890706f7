const [appProject] = require('./jest.config').projects;

module.exports = {
  ...appProject,
  roots: ['<rootDir>/test/simulation'],
  globals: { SIMULATION_SEQUENCE_COUNT: 2000 },
  testTimeout: 60 * 60_000,
};
