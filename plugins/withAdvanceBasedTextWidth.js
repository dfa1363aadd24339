const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const TEXT_VIEW_STYLE = { name: "AppTextView", parent: "Widget.AppCompat.TextView" };

/**
 * Android 15 wraps text by glyph bounds while React Native measures it by advances, which can hide
 * the last word of an Arabic label. This restores wrapping by advances for every TextView.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withAdvanceBasedTextWidth = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    const styles = assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: TEXT_VIEW_STYLE,
      name: "android:useBoundsForWidth",
      value: "false",
      targetApi: "35",
    });
    stylesConfig.modResults = assignStylesValue(styles, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:textViewStyle",
      value: `@style/${TEXT_VIEW_STYLE.name}`,
    });
    return stylesConfig;
  });

module.exports = withAdvanceBasedTextWidth;
