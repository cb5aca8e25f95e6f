import { createTaskQueue } from './taskQueue';

test('a task waits for a slow one before it, even if that one fails', async () => {
  const enqueue = createTaskQueue();
  const ran = [];
  const slow = enqueue(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    ran.push('slow');
    throw new Error('Refused');
  });
  const quick = enqueue(() => ran.push('quick'));
  await expect(slow).rejects.toThrow('Refused');
  await quick;
  expect(ran).toEqual(['slow', 'quick']);
});
