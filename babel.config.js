// Jest's per-platform presets do not find Expo's preset without this file.
module.exports = { presets: [require.resolve('expo/internal/babel-preset')] };
