import { rootCertificates } from 'node:tls';
import { describe, expect, it } from 'vitest';
import { newEmployeeSchema } from './employee';
import { companyIdSchema, loginAt } from './login';
import { pbxSettingsSchema } from './pbx-settings';

const faultOf = (schema, input) => {
  const issue = schema.safeParse(input).error?.issues[0];
  return issue && [issue.path[0], issue.message];
};

describe('a new login', () => {
  it.each(['anna.s', ' Anna.S ', 'ANNA.S@Northline', 'anna.s @ northline'])(
    'is read from %j',
    (typed) => {
      expect(loginAt('northline', typed)).toBe('anna.s@northline');
    },
  );

  it.each(['', 'анна', 'anna s', 'anna..s', 'anna@harbor', 'anna@northline.ru', 'a'.repeat(65)])(
    'cannot be %j',
    (typed) => expect(loginAt('northline', typed)).toBeNull(),
  );

  it('fits with the longest name and the longest company id', () => {
    const id = companyIdSchema.parse('C'.repeat(32));
    expect(loginAt(id, 'a'.repeat(64))).toHaveLength(97);
  });
});

describe("an employee's details", () => {
  const anna = {
    displayName: 'Анна Соколова',
    login: 'anna',
    role: 'agent',
    extension: '0101',
    sipUser: '101',
    sipPassword: 'p "w" ж',
  };

  it('are the same with stray spaces', () => {
    const typed = {
      displayName: ' Анна\u00a0 Соколова\n',
      extension: ' 0101 ',
      sipPassword: 'p "w" ж\t',
    };
    expect(newEmployeeSchema.parse({ ...anna, ...typed })).toEqual(anna);
  });

  it.each([
    ['displayName', '   ', 'required'],
    ['displayName', '\uFFFD\uFFFD', 'hidden-characters'],
    ['extension', '101;x', 'extension'],
    ['sipUser', '101>\r\nVia: x', 'sip-user'],
    ['sipUser', '101@pbx.test', 'sip-user'],
    ['sipUser', '', 'required'],
    ['sipPassword', 'a\r\nb', 'hidden-characters'],
    ['sipPassword', '', 'required'],
  ])('refuse the %s %j', (field, value, reason) => {
    expect(faultOf(newEmployeeSchema, { ...anna, [field]: value })).toEqual([field, reason]);
  });
});

describe('PBX settings', () => {
  const typed = {
    server: ' PBX.Example.test ',
    port: '5061',
    domain: '',
    outboundProxy: '',
    mediaEncryption: 'sdes',
    stunServer: 'stun.test:3478',
    caCertificate: ' ',
  };

  it('take the host as the SIP domain unless one is given', () => {
    expect(pbxSettingsSchema.parse(typed)).toEqual({
      ...typed,
      server: 'pbx.example.test',
      domain: 'pbx.example.test',
      port: 5061,
      outboundProxy: null,
      caCertificate: null,
    });
  });

  it('keep only the certificates of a pasted bundle', () => {
    const [first, second] = rootCertificates;
    const caCertificate = `subject=CN=One\n${first}\n\n# Two\n${second}`.replaceAll('\n', '\r\n  ');
    expect(pbxSettingsSchema.parse({ ...typed, caCertificate }).caCertificate).toBe(
      `${first}\n${second}\n`,
    );
  });

  it.each([
    ['server', 'sips:pbx.test', 'host'],
    ['server', 'pbx.test;transport=udp', 'host'],
    ['domain', 'pbx.test>\r\nRoute: x', 'host'],
    ['port', '65536', 'port'],
    ['outboundProxy', 'proxy.test:0', 'host-and-port'],
    ['stunServer', 'stun:stun.test:3478', 'host-and-port'],
    ['caCertificate', 'MIIB', 'certificate'],
    ['caCertificate', 'BEGIN RSA PRIVATE KEY', 'private-key'],
  ])('refuse the %s %j', (field, value, reason) => {
    expect(faultOf(pbxSettingsSchema, { ...typed, [field]: value })).toEqual([field, reason]);
  });
});
