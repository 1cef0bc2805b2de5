const { default: Sequencer } = require('@jest/test-sequencer');

const PHONE_PROJECT_NAMES = ['ios', 'android'];

const getProjectName = (test) => test.context.config.displayName.name;

/**
 * On a cold cache, the first file of a phone project transforms the app and React Native, and so
 * does every file that starts beside it. The Node projects run in the meantime instead.
 */
module.exports = class ColdCacheSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstPhoneTests = PHONE_PROJECT_NAMES.flatMap(
      (name) => sortedTests.find((test) => getProjectName(test) === name) ?? [],
    );
    const nodeTests = sortedTests.filter(
      (test) => !PHONE_PROJECT_NAMES.includes(getProjectName(test)),
    );
    return [...new Set([...firstPhoneTests, ...nodeTests, ...sortedTests])];
  }
};
