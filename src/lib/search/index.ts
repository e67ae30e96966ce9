export { normalizeSearchText } from './normalize-search-text';
export { createPrefixIndex, searchPrefixIndex } from './prefix-index';
