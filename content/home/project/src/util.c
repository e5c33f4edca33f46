#include <stdio.h>
#include "util.h"

void greet(const char *name) {
    printf("Hello, %s!\n", name);
}
