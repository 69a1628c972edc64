export const DELIVERIES_MIGRATION = ``
