name: nix-env
category: package-management
level: Advanced
tier: 3
summary: Manage a Nix user profile, with rollbacks
keywords: [nix, nixos, generations, reproducible, rollback install]
syntax: nix-env OPERATION [OPTION]... [PACKAGE]...
description: >-
  Installs packages from the Nix store into your own profile. Each change makes a new generation
  that you can step back from.
package: nix-bin
flags:
  - flag: -i, --install
    meaning: Add packages
  - flag: -A, --attr
    meaning: Name them by attribute path
  - flag: -e, --uninstall
    meaning: Remove packages
  - flag: -q, --query
    meaning: List what the profile holds
  - flag: --rollback
    meaning: Return to the previous generation
examples:
  - code: nix-env -iA nixpkgs.ripgrep
    explain: Install the attribute nixpkgs.ripgrep into your Nix profile
  - code: nix-env -q
    explain: List the packages in your Nix profile
  - code: nix-env --rollback
    explain: Return your Nix profile to its previous generation
tips:
  - Uninstalling frees no space while old generations remain; nix-collect-garbage -d clears them.
related: [brew, flatpak, apt]
