// Relative to the project root, where npm runs scripts.
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src';
export const ANDROID_RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/main/res`;
export const IOS_SOURCE_DIRECTORY = 'ios/Cupful';
export const IOS_ASSET_DIRECTORY = `${IOS_SOURCE_DIRECTORY}/Images.xcassets`;
export const FONT_DIRECTORY = 'src/assets/fonts';
