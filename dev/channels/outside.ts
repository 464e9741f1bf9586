import { urlOf, type Ports } from '../stack/addresses';

export type OutsideChannel = 'max' | 'email';

export interface OutsideFile {
  name: string;
  mimeType: string;
  base64: string;
}

/** A message as it stands in the customer's own messenger or mailbox. */
export interface OutsideMessage {
  /** The `mid` or the Message-ID. */
  id: string;
  fromCustomer: boolean;
  subject?: string;
  text: string;
  replyToId?: string;
  references?: string[];
  files: OutsideFile[];
}

export type Draft = Pick<OutsideMessage, 'text' | 'subject' | 'replyToId'> & {
  name: string;
  files?: OutsideFile[];
};

/**
 * What a stand-in does with a company's next message: ask to try later, refuse it for good,
 * take it and hang up without an answer, or (mail) take it and return it.
 */
export type Fault = 'busy' | 'refuse' | 'hang-up' | 'bounce';

export interface Customer {
  companyId: string;
  channel: OutsideChannel;
  /** The MAX user's id or the e-mail address. */
  address: string;
}

interface CustomerControls {
  write(draft: Draft): Promise<OutsideMessage>;
  read(): Promise<OutsideMessage[]>;
  failNext(...faults: Fault[]): Promise<void>;
}

/** Plays a customer on the MAX or mail stand-in, from a page or a test. */
export function outsideCustomer(ports: Ports, customer: Customer): CustomerControls {
  async function ask<Answer>(command: string, input?: object): Promise<Answer> {
    const body = JSON.stringify({ customer, input });
    const response = await fetch(`${urlOf(ports.site)}/outside/${command}`, {
      method: 'POST',
      body,
    });
    if (!response.ok) throw new Error(await response.text());
    return (await response.json()) as Answer;
  }
  return {
    write: (draft) => ask('write', draft),
    read: () => ask('read'),
    failNext: (...faults) => ask('fail', faults),
  };
}

/** The certificate that this run's MAX and SMTP stand-ins present. */
export async function standInCertificate(ports: Ports): Promise<string> {
  return (await fetch(`${urlOf(ports.site)}/outside/certificate`)).text();
}
