import { gzipSync, strToU8 } from 'fflate';

/** Request options that send the JSON body with gzip. */
export const COMPRESSED_BODY_OPTIONS = {
  headers: { 'Content-Encoding': 'gzip' },
  bodySerializer: (body: unknown) => gzipSync(strToU8(JSON.stringify(body))),
};
