import { verifyBalances } from '../services/balances.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async (context) => {
  const { unbalancedCharges, stuckOperations, unclaimedCents } = await verifyBalances(context);

  console.log(`Unbalanced charges: ${unbalancedCharges.length}`);
  if (unbalancedCharges.length > 0) console.table(unbalancedCharges);
  console.log(`Stuck operations: ${stuckOperations.length}`);
  if (stuckOperations.length > 0) console.table(stuckOperations);
  console.log(`Unclaimed rewards of deleted accounts: ${unclaimedCents} cents`);

  if (unbalancedCharges.length > 0 || stuckOperations.length > 0) process.exitCode = 1;
});
