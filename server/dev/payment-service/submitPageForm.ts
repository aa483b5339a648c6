/** Presses the button with the value `outcome` on a checkout or onboarding page, without a browser. */
export async function submitPageForm(
  pageUrl: string,
  outcome: 'succeeded' | 'declined' | 'active' | 'pending',
): Promise<void> {
  const response = await fetch(pageUrl, {
    method: 'POST',
    body: new URLSearchParams({ outcome }),
    redirect: 'manual',
  });
  await response.body?.cancel();
  if (response.status !== 303) {
    throw new Error(`Form submission failed: pageUrl=${pageUrl}, status=${response.status}`);
  }
}
