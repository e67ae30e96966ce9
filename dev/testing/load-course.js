const path = require('node:path');

const { loadContent } = require('../../server/src/catalogue/content/load-content');
const { toCatalogueItem } = require('../../server/src/catalogue/items');

/** Returns server/content as the `CatalogueItem` list that a phone downloads. */
exports.loadCourse = function loadCourse() {
  return loadContent(path.resolve('server/content')).items.map(toCatalogueItem);
};
