export const CLASS_TESTS_MIGRATION = ``
