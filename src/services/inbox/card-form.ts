import { z } from 'zod';
import { customerNameSchema, emailSchema, phoneSchema, type Customer } from '@schemas/customer';
import type { Account } from '../session/account';

export type ContactList = 'phones' | 'emails';
export type CardForm = { name: string } & Record<ContactList, { value: string }[]>;

/** The card's own rules, but a row may stay empty, and so may the name of a nameless visitor. */
export function formSchema(customer: Customer | null): z.ZodType<CardForm, CardForm> {
  const rows = (contact: z.ZodType): z.ZodType<CardForm['phones'], CardForm['phones']> =>
    z.array(
      z.object({
        value: z
          .string()
          .trim()
          .refine((typed) => typed === '' || contact.safeParse(typed).success),
      }),
    );
  const name = customer?.name === '' ? customerNameSchema : customerNameSchema.min(1);
  return z.object({ name, phones: rows(phoneSchema), emails: rows(emailSchema(customer?.emails)) });
}

export function formOf(customer: Customer | null, number?: string): CardForm {
  const rows = (values: string[]): CardForm['phones'] =>
    (values.length > 0 ? values : ['']).map((value) => ({ value }));
  return {
    name: customer?.name ?? '',
    phones: rows([...(customer?.phones ?? []), ...(number ? [number] : [])]),
    emails: rows(customer?.emails ?? []),
  };
}

function filled(rows: CardForm['phones']): CardForm['phones'] {
  return rows.filter(({ value }) => value !== '');
}

/** The server counts only the rows that were filled in. */
export function fieldAtFault(form: CardForm, serverField = ''): string | null {
  const [list, position] = serverField.split('.');
  if (list !== 'phones' && list !== 'emails') return null;
  const row = filled(form[list])[Number(position)];
  return row ? `${list}.${form[list].indexOf(row)}.value` : null;
}

/** Saves a form that was opened on a card, or on none. Gives the customer's id. */
export async function saveCard(
  { perform }: Pick<Account, 'perform'>,
  opened: Customer | null,
  form: CardForm,
): Promise<string> {
  const values = (list: ContactList): string[] => filled(form[list]).map(({ value }) => value);
  const card = { name: form.name, phones: values('phones'), emails: values('emails') };
  if (!opened) return perform('inbox.createCustomer', card);
  const { id, name, phones, emails } = opened;
  await perform('inbox.editCustomer', {
    ...card,
    customerId: id,
    before: { name, phones, emails },
  });
  return id;
}
