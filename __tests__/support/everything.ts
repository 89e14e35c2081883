/** All that the API can tell a user. */
export async function readEverything(api, pushToken) {
  const each = (items, read) => Promise.all(items.map(read));
  const alerts = (await api.alerts.list.query({ limit: 100 })).items;
  return {
    account: await api.account.me.query(),
    pending: await api.push.pending.query({ token: pushToken }),
    alerts: await each(alerts, ({ id }) => api.alerts.get.query({ alertId: id })),
    bikes: await each(await api.bikes.list.query(), async ({ id: bikeId }) => ({
      live: await api.bikes.live.query({ bikeId }),
      places: await api.places.list.query({ bikeId }),
      riders: await api.riders.list.query({ bikeId }),
      trips: await each((await api.trips.list.query({ bikeId })).items, ({ id }) =>
        api.trips.get.query({ tripId: id }),
      ),
    })),
  };
}
