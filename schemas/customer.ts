/** `customers/{id}`. Written by the server alone; the company's employees can read it. */
export interface Customer {
  id: string;
  companyId: string;
  name: string;
  phones: string[];
  emails: string[];
  webVisitorId: string | null;
  maxUserId: string | null;
  /** `matchKey` of each phone, by which calls are linked. */
  phoneKeys: string[];
  searchTokens: string[];
}
