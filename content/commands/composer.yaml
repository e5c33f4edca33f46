name: composer
category: package-management
level: Intermediate
tier: 3
summary: Manage the dependencies of a PHP project
keywords: [php packages, packagist, vendor folder, autoload, laravel]
syntax: composer SUBCOMMAND [OPTION]... [PACKAGE]...
description: >-
  Installs PHP libraries into a project's vendor folder and generates the autoloader that finds
  their classes.
package: composer
subcommands:
  - name: install
    meaning: Fetch the locked versions
    flags:
      - flag: --no-dev
        meaning: Skip what is needed only for development
  - name: require
    meaning: Bring in a new dependency
  - name: update
    meaning: Move to newer allowed versions
  - name: remove
    meaning: Drop a dependency
  - name: dump-autoload
    meaning: Regenerate the class loader
examples:
  - code: composer require monolog/monolog
    explain: Add monolog/monolog to a PHP project
  - code: composer install --no-dev
    explain: Install a PHP project's locked libraries without development ones
  - code: composer dump-autoload
    explain: Regenerate a PHP project's autoloader
tips:
  - Deploy with install, never update, so that the server gets the versions that you tested.
related: [php, npm, bundle]
unlisted:
  --no-dev: The manual covers only the global options
