export const CALCULATOR_ROUTES = [];
