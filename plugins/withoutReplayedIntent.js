const { withMainActivity } = require('expo/config-plugins');

const SUPER_CALL = '    super.onCreate(null)';
const CLEAR_REPLAYED_URL = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null
`;

/**
 * Android gives an activity that is recreated, or started from Recents, its first intent again.
 * JavaScript cannot tell that from a file that the user opens twice, and would repeat the import.
 */
module.exports = function withoutReplayedIntent(config) {
  return withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    if (!modResults.contents.includes(CLEAR_REPLAYED_URL)) {
      modResults.contents = modResults.contents.replace(
        SUPER_CALL,
        CLEAR_REPLAYED_URL + SUPER_CALL,
      );
    }
    return modConfig;
  });
};
