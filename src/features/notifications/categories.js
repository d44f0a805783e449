export const CATEGORY_ICONS = {
  bookings: 'calendar-check',
  tournaments: 'trophy',
  training: 'bullseye',
  messages: 'message-text',
  payments: 'wallet',
  orders: 'package-variant',
  club: 'shield-account',
};
