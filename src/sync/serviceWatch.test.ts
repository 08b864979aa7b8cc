import { expect, onTestFinished, test, vi } from 'vitest';
import { watchService } from './serviceWatch';

vi.useFakeTimers();
const advanceSeconds = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);
const stallRequest = () => new Promise<void>(() => {});

async function startWatch({ watched = true } = {}) {
  const link = {
    probe: vi.fn(async () => {}),
    restart: vi.fn(async () => {}),
    report: vi.fn(),
    watched: () => watched,
  };
  const watch = watchService(link);
  onTestFinished(watch.stop);
  await advanceSeconds(0);
  link.probe.mockClear();
  return { ...link, watch };
}

test('a service that stalls is reported within 30 seconds', async () => {
  const { probe, report } = await startWatch();
  probe.mockImplementation(stallRequest);
  await advanceSeconds(29);
  expect(report).toHaveBeenLastCalledWith(false);
});

test('recovery after a one-hour outage is reported within 3 seconds', async () => {
  const { probe, report } = await startWatch();
  probe.mockRejectedValue(new Error('unavailable'));
  await advanceSeconds(3600);
  expect(report).toHaveBeenLastCalledWith(false);
  probe.mockResolvedValue();
  await advanceSeconds(3);
  expect(report).toHaveBeenLastCalledWith(true);
});

test('the timeout grows until a slow connection can respond', async () => {
  const { probe, restart, report, watch } = await startWatch();
  let download: ReturnType<typeof setTimeout>;
  probe.mockImplementation(() => new Promise((done) => (download = setTimeout(done, 30_000))));
  restart.mockImplementation(async () => clearTimeout(download));
  watch.reconnect();
  report.mockClear();
  await advanceSeconds(70);
  expect(report).toHaveBeenLastCalledWith(true);
});

test('a probe aborted by a reconnect is not reported as a failure', async () => {
  const { probe, report, watch } = await startWatch();
  probe.mockRejectedValueOnce(new Error('aborted')).mockImplementation(stallRequest);
  watch.reconnect();
  watch.reconnect();
  await advanceSeconds(1);
  expect(report).not.toHaveBeenCalledWith(false);
});

test('a connection with traffic is not probed', async () => {
  const { probe, watch } = await startWatch();
  for (let index = 0; index < 10; index += 1) await advanceSeconds(10).then(watch.heard);
  expect(probe).not.toHaveBeenCalled();
});

test('an app in the background is not probed', async () => {
  const { probe } = await startWatch({ watched: false });
  await advanceSeconds(100);
  expect(probe).not.toHaveBeenCalled();
});
