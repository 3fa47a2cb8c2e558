import Database from 'better-sqlite3';
import { cityAt } from '../../../core/geo.js';
import { placeFromTags, TAGS_READ } from './placeFromTags.js';
import { readExtract } from './readExtract.js';

/**
 * Reads the extract into a scratch database, so that memory stays flat whatever its size or order. Gives
 * `{features(), close()}`; a feature is placeFromTags' record with the `points` of it that are in a served city.
 */
export async function collectFeatures({ file, cities, scratchFile, onBytesRead }) {
  const db = new Database(scratchFile);
  try {
    db.exec(`
      pragma journal_mode = off;
      pragma synchronous = off;
      create table nodes (id integer primary key, lat real, lng real);
      create table outlines (id integer primary key, node integer);
      create table features (rank integer, place text, nodes text, outlines text);
    `);
    const addNode = db.prepare('insert or replace into nodes values (?, ?, ?)');
    const addOutline = db.prepare('insert or replace into outlines values (?, ?)');
    const addFeature = db.prepare('insert into features values (?, ?, ?, ?)');
    const keep = (tags, nodes, outlines = []) => {
      const place = placeFromTags(tags);
      if (place) addFeature.run(place.rank, ...[place, nodes, outlines].map((value) => JSON.stringify(value)));
    };
    const refsOf = (members, type) => members.filter((member) => member.type === type).map(({ ref }) => ref);

    const addBatch = db.transaction((elements) => {
      for (const { type, id, lat, lon, refs, members, tags } of elements) {
        if (type === 'node' && cityAt(cities, { lat, lng: lon })) {
          addNode.run(id, lat, lon);
          keep(tags, [id]);
        } else if (type === 'way') {
          // A campus or a mall is often a relation of untagged ways. One node of each is enough to place it.
          if (tags) keep(tags, refs);
          else addOutline.run(id, refs[0]);
        } else if (type === 'relation' && !tags?.highway) {
          keep(tags, refsOf(members, 'node'), refsOf(members, 'way'));
        }
      }
    });
    await readExtract(file, TAGS_READ, (elements, bytesRead) => {
      addBatch(elements);
      onBytesRead(bytesRead);
    });
  } catch (error) {
    db.close();
    throw error;
  }

  const nodeAt = db.prepare('select lat, lng from nodes where id = ?');
  const nodeOfOutline = db.prepare('select node from outlines where id = ?').pluck();
  return {
    /** The most prominent come first. */
    *features() {
      for (const row of db.prepare('select * from features order by rank desc, rowid').iterate()) {
        const nodes = [...JSON.parse(row.nodes), ...JSON.parse(row.outlines).map((id) => nodeOfOutline.get(id))];
        const points = nodes.map((id) => nodeAt.get(id)).filter(Boolean);
        if (points.length > 0) yield { ...JSON.parse(row.place), points };
      }
    },
    close: () => db.close(),
  };
}
