const fs = require('node:fs');
const path = require('node:path');

// Gradle autolinks without reading .env, so follow what prebuild wrote (plugins/withMapKit.ts).
const gradleFile = path.join(__dirname, 'android', 'build.gradle');
const hasMapKit =
  fs.existsSync(gradleFile) &&
  fs.readFileSync(gradleFile, 'utf8').includes('useYandexMapsLite');

module.exports = {
  dependencies: hasMapKit
    ? {}
    : {'react-native-yamap-plus': {platforms: {android: null}}},
};
