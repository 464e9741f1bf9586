/** What an author hands to the outbox. */
export function newMessage(id: string, { conversationId = 'chat', withFile = false } = {}) {
  const file = { id: `file-${id}`, type: 'file' as const, name: 'a.pdf', sizeBytes: 100, url: '' };
  const attachments = withFile ? [file] : [];
  return {
    id,
    kind: 'team' as const,
    conversationId,
    text: id,
    replyToId: null,
    quote: null,
    attachments,
  };
}
