-- One row for each town of a postcode.
CREATE TABLE postcodes (
    country text NOT NULL,
    -- Letters and digits only, in upper case.
    code text NOT NULL,
    town text NOT NULL,
    -- Distinguishes towns of the same name.
    region text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    PRIMARY KEY (country, code, town)
);

-- Derived from postcodes by each import. postcode_count stands in for the size of a town.
CREATE TABLE towns (
    country text NOT NULL,
    region text NOT NULL,
    town text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    postcode_count integer NOT NULL,
    PRIMARY KEY (country, region, town)
);
CREATE INDEX towns_country_lat_idx ON towns (country, lat);
