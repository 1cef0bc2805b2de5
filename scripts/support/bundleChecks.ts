import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/addresses';
import { COMMUTER_LOGIN, EMPTY_LOGIN } from '../../dev/seed/testLogins';

const MAX_BYTECODE_BYTES = 7_000_000;
/** Feather and MaterialCommunityIcons. */
const EXPECTED_FONT_COUNT = 2;

const DEV_ONLY_STRINGS = [
  PROJECT_ID,
  `:${EMULATOR_PORTS.auth}`,
  `:${EMULATOR_PORTS.functions}/`,
  'FakeLiveFeed',
  'FakePaymentGateway',
  'FakePushService',
  'setFeedScenario',
  'completeCheckout',
  ...[COMMUTER_LOGIN, EMPTY_LOGIN].flatMap(({ email, password }) => [email, password]),
];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

export function checkAppExport(exportDirectory: string): void {
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'),
  );
  for (const [platform, { bundle, assets }] of Object.entries(metadata.fileMetadata)) {
    const bundlePath = path.join(exportDirectory, bundle);
    assertNoDevCode(bundlePath);

    const byteCount = statSync(bundlePath).size;
    if (byteCount > MAX_BYTECODE_BYTES) {
      throw new Error(
        `The ${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
      );
    }
    const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
    if (fontCount !== EXPECTED_FONT_COUNT) {
      throw new Error(
        `The ${platform} export must have ${EXPECTED_FONT_COUNT} fonts, received ${fontCount}`,
      );
    }
  }
}

export function assertNoDevCode(bundlePath: string): void {
  const bundle = readFileSync(bundlePath);
  const devString = DEV_ONLY_STRINGS.find((text) => bundle.includes(text));
  if (devString)
    throw new Error(`${bundlePath} contains the development-only string "${devString}"`);
}
