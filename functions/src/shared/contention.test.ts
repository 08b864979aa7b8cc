import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { untilUncontested } from './contention';

function createFailingOnce(code: GrpcStatus) {
  const error = Object.assign(new Error(`gRPC status ${code}`), { code });
  return vi.fn().mockRejectedValueOnce(error).mockResolvedValue('done');
}

test('retries a commit whose outcome is unknown', async () => {
  expect(await untilUncontested(createFailingOnce(GrpcStatus.UNKNOWN))).toBe('done');
});

test('does not retry an invalid commit', async () => {
  await expect(untilUncontested(createFailingOnce(GrpcStatus.INVALID_ARGUMENT))).rejects.toThrow();
});
