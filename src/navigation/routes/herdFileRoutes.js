export const HERD_FILE_ROUTES = [];
