DROP TABLE visitor_lookups;
