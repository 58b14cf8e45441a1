/** The process that `killPhone` kills: it opens the phone's store and saves visits without end. */
import { writeSync } from 'node:fs';
import { createTestPhone } from '../../support/test-phone';
import { saveWholeVisit } from './whole-visits';

async function saveVisitsForever({ directory, credentials, job }): Promise<void> {
  // The phone never syncs, so it needs no server.
  const phone = createTestPhone({ serverUrl: '', directory });
  await phone.services.secureStorage.setItem('session', credentials);
  await phone.auth.load();
  for (;;) {
    const visitId = await saveWholeVisit(phone, job);
    // Unbuffered, so that the parent sees every confirmation that preceded the kill.
    writeSync(process.stdout.fd, `${visitId}\n`);
  }
}

void saveVisitsForever(JSON.parse(process.argv[2]));
