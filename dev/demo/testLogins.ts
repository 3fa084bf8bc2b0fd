const PASSWORD = 'lintel-demo';

export const DEMO_ADMIN = {
  name: 'Maya Lindqvist',
  email: 'admin@example.com',
  password: PASSWORD,
};
export const DEMO_RECEPTIONIST = {
  name: 'Rosa Diaz',
  email: 'reception@example.com',
  password: PASSWORD,
};
export const DEMO_EMPLOYEE_PIN = '4821';
