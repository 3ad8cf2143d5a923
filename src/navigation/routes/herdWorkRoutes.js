export const HERD_WORK_ROUTES = [];
