/** The secure-storage key of the SIP account, password included. */
export const SIP_ACCOUNT_SECRET = 'offhook.sip-account';
