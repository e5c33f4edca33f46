#include <stdio.h>
#include "util.h"

int main(int argc, char **argv) {
    /* TODO: greet every argument, not just the first */
    greet(argc > 1 ? argv[1] : "world");
    return 0;
}
