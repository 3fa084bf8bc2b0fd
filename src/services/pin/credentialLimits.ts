export const MAX_EMPLOYEE_NUMBER_LENGTH = 32;
export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const ADMIN_PIN_LENGTH = 6;
