import { devDatabaseUrl } from '../database';
import { tamperWithEntry } from './tampering';

const [email, seq = ''] = process.argv.slice(2);

if (!email || !/^\d{1,9}$/.test(seq)) {
  console.error('Usage: npm run tamper -- EMAIL ENTRY_NUMBER');
  process.exit(2);
}
if (!(await tamperWithEntry(devDatabaseUrl(), email, Number(seq)))) {
  console.error(`No audit entry with seq ${seq} exists for email ${email}.`);
  process.exit(1);
}
console.log(`Changed the detail of entry ${seq}. Now press Verify chain.`);
