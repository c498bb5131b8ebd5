/** A page cannot open the browser's settings, so it says where they are. */
export async function openSystemSettings() {
  window.alert('Select the icon beside the address bar, allow this site, then reload the page.');
}
