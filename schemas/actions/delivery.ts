import { z } from 'zod';
import { idSchema } from '../document';
import { takes } from './action';

export const deliveryActions = {
  /** Sends a failed or unconfirmed reply again. Only the conversation's assignee may ask. */
  'delivery.retry': takes(z.strictObject({ messageId: idSchema })).returns(),
};
