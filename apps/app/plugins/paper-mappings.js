// Paper's own list of where each export lives lacks its themes, and one unlisted import brings in every component.
const paper = require('react-native-paper/lib/mappings.json');

const theme = (name) => ({ [name]: { path: 'lib/module/styles/themes', name } });

module.exports = { ...paper, mappings: { ...paper.mappings, ...theme('MD3LightTheme'), ...theme('MD3DarkTheme') } };
