export interface FileType {
  extension: string;
  mimeType: string;
}

export const ZONE_FILE_TYPE: FileType = { extension: 'zone.json.gz', mimeType: 'application/gzip' };
export const TEMPLATE_FILE_TYPE: FileType = {
  extension: 'template.json.gz',
  mimeType: 'application/gzip',
};
export const CDB_FILE_TYPE: FileType = { extension: 'cdb.json', mimeType: 'application/json' };
