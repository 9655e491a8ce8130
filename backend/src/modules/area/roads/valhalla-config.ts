import { join, resolve } from 'node:path';

// Valhalla's own config generator needs Python, so the settings are written out here.

export const graphDirOf = (areaDir: string) => resolve(areaDir, 'roads');

export const buildingConfig = (areaDir: string, workDir: string) => ({
  logging: { type: 'std_err', color: false },
  mjolnir: {
    tile_dir: graphDirOf(areaDir),
    admin: join(workDir, 'admin.sqlite'),
    concurrency: 2,
    // The default is sized for the whole planet. The table grows as it needs to.
    id_table_size: 1_000_000,
    include_bicycle: false,
    include_pedestrian: false,
  },
});

/** Valhalla won't start without limits for its other services. These are its defaults. */
const UNUSED_LIMITS = {
  isochrone: {
    max_contours: 4,
    max_time_contour: 120,
    max_distance_contour: 200,
    max_locations: 1,
    max_distance: 25_000,
  },
  trace: {
    max_shape: 16_000,
    max_distance: 200_000,
    max_gps_accuracy: 100,
    max_search_radius: 100,
    max_alternates: 3,
    max_alternates_shape: 100,
  },
  skadi: { max_shape: 750_000, min_resample: 10 },
  max_exclude_locations: 50,
  max_exclude_polygons_length: 10_000,
  max_alternates: 2,
};

export const routingConfig = (areaDir: string) => ({
  logging: { type: '' },
  // The default cache keeps an index of every tile on Earth, in each thread.
  mjolnir: { tile_dir: graphDirOf(areaDir), use_lru_mem_cache: true, max_cache_size: 200_000_000 },
  loki: {
    actions: ['locate', 'route'],
    service_defaults: {
      minimum_reachability: 50,
      radius: 0,
      heading_tolerance: 60,
      node_snap_tolerance: 5,
      search_cutoff: 35_000,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {
    // The default reserves room for a route across a continent, in each thread.
    max_reserved_labels_count_astar: 20_000,
    max_reserved_labels_count_bidir_astar: 20_000,
    // The default searches on for 7 minutes past the best route, which doubles the work in a town.
    bidirectional_astar: { threshold_delta: 10 },
  },
  meili: { default: { breakage_distance: 2000 } },
  service_limits: {
    ...UNUSED_LIMITS,
    auto: {
      max_distance: 5_000_000,
      max_locations: 20,
      max_matrix_distance: 400_000,
      max_matrix_location_pairs: 2500,
    },
    max_reachability: 100,
    max_radius: 200,
  },
});
