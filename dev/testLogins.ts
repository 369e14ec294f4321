export const TEST_LOGINS = { customer: 'customer@example.test', staff: 'staff@example.test' }
