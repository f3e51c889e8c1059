# This file has never been built. See docs/deployment.md.
ARG POSTGRES_VERSION=17

FROM rust:1.95-bookworm AS build
WORKDIR /source
COPY . .
RUN cargo build --release --locked

# The base image supplies pg_dump and pg_restore; its database server is not started.
FROM postgres:${POSTGRES_VERSION}-bookworm
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates tzdata \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system --uid 10001 frontrack
COPY --from=build /source/target/release/frontrack-server /usr/local/bin/
USER frontrack
ENV BIND_ADDRESS=0.0.0.0:8080
EXPOSE 8080
STOPSIGNAL SIGTERM
ENTRYPOINT ["frontrack-server"]
CMD ["serve"]
