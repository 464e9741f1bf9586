export const deliveryActions = {};
