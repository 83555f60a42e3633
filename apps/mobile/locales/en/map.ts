export const map = { recentre: 'Recentre the map', noStreets: 'Streets cannot be shown here just now.' };
