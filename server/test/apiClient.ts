export function createApiClient(port) {
  const sendRequest = (path, init) => fetch(`http://127.0.0.1:${port}${path}`, init);
  return {
    sendRequest,
    async getFeed(since) {
      const query = since ? `?since=${encodeURIComponent(since)}` : '';
      const response = await sendRequest(`/catalogue${query}`);
      if (!response.ok) throw new Error(`GET /catalogue${query} answered ${response.status}`);
      return response.json();
    },
    postSubscription: (installId, subscription) =>
      sendRequest('/push/subscriptions', {
        method: 'POST',
        headers: { 'X-Install-Id': installId, 'Content-Type': 'application/json' },
        body: JSON.stringify(subscription),
      }),
    deleteSubscription: (installId, brandId) =>
      sendRequest(`/push/subscriptions/${brandId}`, {
        method: 'DELETE',
        headers: { 'X-Install-Id': installId },
      }),
  };
}
