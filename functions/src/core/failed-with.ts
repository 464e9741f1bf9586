import type { GrpcStatus } from 'firebase-admin/firestore';

export function failedWith(error: unknown, status: GrpcStatus): boolean {
  return (error as { code?: unknown }).code === status;
}
