from typing import Any

import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from psycopg import sql
from redis import RedisError

from dev.seed import people, seed_reference_data, seed_sample_users
from dito.core.redis import get_redis


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, migrate and seed."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--no-sample-users", action="store_true", help="seed only the rates")
        parser.add_argument("--reset", action="store_true", help="drop the database first")

    def handle(self, *args: Any, **options: Any) -> None:
        create_database(should_reset=options["reset"])
        check_redis()
        call_command("migrate", verbosity=0)
        seed_reference_data()
        if options["no_sample_users"]:
            return
        seed_sample_users()
        self.stdout.write(
            "Test logins (each sign-in code is printed in this terminal):\n"
            f"  {people.ESTABLISHED_EMAIL}    verified, with months of history\n"
            f"  {people.NEW_EMAIL}    new, not verified\n"
            f"  {people.STAFF_EMAIL}  operations console, password {people.STAFF_PASSWORD}"
        )


def create_database(*, should_reset: bool) -> None:
    database = settings.DATABASES["default"]
    name = sql.Identifier(database["NAME"])
    try:
        with psycopg.connect(
            dbname="postgres",
            host=database["HOST"] or None,
            port=database["PORT"] or None,
            user=database["USER"] or None,
            password=database["PASSWORD"] or None,
            connect_timeout=5,
            autocommit=True,
        ) as connection:
            if should_reset:
                connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if connection.execute(query, [database["NAME"]]).fetchone() is None:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise CommandError(f"Cannot use PostgreSQL; set DATABASE_URL ({cause})") from error


def check_redis() -> None:
    try:
        get_redis().ping()
    except RedisError as error:
        raise CommandError(f"Cannot use Redis; set REDIS_URL ({error})") from error
