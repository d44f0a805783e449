export const CATEGORY_ICONS = {
  bookings: 'calendar-check',
  tournaments: 'trophy',
  training: 'bullseye',
  messages: 'message-text',
  payments: 'wallet',
  orders: 'package-variant',
  club: 'shield-account',
};

// Only these categories have time-critical notifications, which the server also sends by mail.
const MAIL_CATEGORIES = ['bookings', 'tournaments', 'club'];

export const hasChannel = (category, channel) =>
  channel === 'push' || MAIL_CATEGORIES.includes(category);
