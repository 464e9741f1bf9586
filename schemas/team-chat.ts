/** `teamChats/{id}`. Written by the server alone; its members can read it. */
export interface TeamChat {
  id: string;
  companyId: string;
  type: 'direct' | 'group';
  name: string | null;
  memberIds: string[];
  createdBy: string;
  lastMessageAt: number;
}
