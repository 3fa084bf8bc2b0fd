/** Stored in English and translated for display, so each reader sees their own language. */
export const VISIT_PURPOSES = ['Meeting', 'Interview', 'Delivery', 'Maintenance'] as const;
