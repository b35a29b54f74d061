const { AndroidConfig, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

/** Tints the date dialog and the text selection handles with primaryColor, or darkColor in the dark theme. */
module.exports = (config, { darkColor }) => {
  const configWithAccent = withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
  return withAndroidColorsNight(configWithAccent, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: 'colorPrimary',
      value: darkColor,
    });
    return modConfig;
  });
};
